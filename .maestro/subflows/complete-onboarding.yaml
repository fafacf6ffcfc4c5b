appId: app.gradus.scores
---
- launchApp:
    clearState: true
# The first screen is in the device's language, but each language keeps its own name.
- extendedWaitUntil:
    visible: English
    timeout: 60000
- tapOn: English
- tapOn: Continue
- tapOn: Physician
- tapOn: Continue
- tapOn: I understand and accept
- tapOn: Start
- assertVisible: Categories
