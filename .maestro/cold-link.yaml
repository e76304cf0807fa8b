appId: app.keepline
name: A link opens from a cold start, and Back leads to the tabs
---
- launchApp:
    clearState: true
- stopApp
- openLink: keepline://quote/unknown
# iOS asks before it opens a link in an app.
- tapOn:
    text: Open
    optional: true
- assertVisible: This quote isn’t here
- tapOn: Back
- assertVisible: No quotes yet
