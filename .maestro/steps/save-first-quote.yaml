appId: app.keepline
---
- launchApp:
    clearState: true
- tapOn: Add a quote
- tapOn:
    id: quote-text
- inputText: Slow is smooth
- tapOn: Save
- assertVisible: Next
