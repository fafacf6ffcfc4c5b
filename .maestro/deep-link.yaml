appId: app.gradus.scores
name: A link starts the app at a calculator
---
- runFlow: subflows/complete-onboarding.yaml
- stopApp

- openLink: gradus://calculator/ckd-epi-creatinine
# iOS asks for confirmation the first time that a link opens the app.
- runFlow:
    when:
      platform: iOS
      visible: 'Open in .*'
    commands:
      - tapOn: Open
- extendedWaitUntil:
    visible: 'Missing: Creatinine'
    timeout: 60000

- tapOn: Go back
- assertVisible: Categories
