appId: app.keepline
name: Undo restores a quote that a swipe deleted
---
- runFlow: steps/save-first-quote.yaml
- tapOn: Library
- swipe:
    from:
      text: ".*Slow is smooth.*"
    direction: LEFT
- tapOn: Delete
- tapOn: Undo
- assertVisible: ".*Slow is smooth.*"
