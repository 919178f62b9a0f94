<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="cover_message">This app is locked. To unlock it, open it in full screen and unpinned.</string>
    <string name="cover_full_screen">Open in full screen</string>
    <string name="cover_home">Go to home screen</string>
</resources>
