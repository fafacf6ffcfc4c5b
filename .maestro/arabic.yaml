appId: app.gradus.scores
name: The layout direction follows the language, with and without a restart
---
- runFlow: subflows/complete-onboarding.yaml

- tapOn: Settings
- tapOn: العربية
# The Settings tab is left of the Calculators tab.
- tapOn: الحاسبات
- assertVisible:
    text: الإعدادات
    leftOf: الحاسبات

# From this start on, the platform's own direction is right to left too.
- launchApp
- extendedWaitUntil:
    visible:
      text: الإعدادات
      leftOf: الحاسبات
    timeout: 60000

- tapOn: الإعدادات
- tapOn: English
- tapOn: Calculators
- assertVisible:
    text: Settings
    rightOf: Calculators
