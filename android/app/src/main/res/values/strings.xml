<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Quillon</string>
    <string name="protection_channel_name">Background protection</string>
    <string name="protection_notification_title">Quillon is running in the background</string>
</resources>
