appId: app.keepline
name: An unsaved draft survives the app being killed
---
- launchApp:
    clearState: true
- tapOn: Add a quote
- tapOn:
    id: quote-text
- inputText: Half a thought
- pressKey: Home
- launchApp
- assertVisible: Here is the draft you hadn’t saved.
- assertVisible: Half a thought
