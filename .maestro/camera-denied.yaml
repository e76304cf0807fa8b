appId: app.keepline
name: Denied camera access is explained
---
- launchApp:
    clearState: true
    permissions:
      camera: deny
- tapOn: Add a quote
- tapOn: Camera
# Android asks again after a denial.
- tapOn:
    text: "Don.t allow"
    optional: true
- assertVisible: Camera access is off
- assertVisible: Open Settings
