appId: app.gradus.scores
name: A search leads to a result and its source
---
- runFlow: subflows/complete-onboarding.yaml

- tapOn: Score, condition or symptom
- inputText: kidney
# A selector is a regular expression for the whole label, and iOS joins a row's texts into one label.
- tapOn: 'eGFR \(CKD-EPI 2021, creatinine\).*'

- tapOn: mg/dL
# A field and its caption have the same label. The footer's link focuses the field unambiguously.
- tapOn: 'Missing: Creatinine'
- inputText: '1,9'
- tapOn: 'Missing: Age'
- inputText: '60'
- tapOn: 'Missing: Sex'
- tapOn: Male

# The keyboard is still open: the button must be above it, and the result must scroll into view as it closes.
- tapOn: Calculate
- assertVisible: 'Result: 40.mL/min.*'
- scrollUntilVisible:
    element: 'Inker LA.*'
