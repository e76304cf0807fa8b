appId: app.keepline
name: A saved quote and its reflection survive a relaunch
---
- runFlow: steps/save-first-quote.yaml
- tapOn: Open
- tapOn: Add reflection
- inputText: First thought
- tapOn: Save
- assertVisible: Reflections
- launchApp
- tapOn: Open
- assertVisible: First thought
