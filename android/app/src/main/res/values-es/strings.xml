<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="protection_channel_name">Protección en segundo plano</string>
    <string name="protection_notification_title">Quillon funciona en segundo plano</string>
</resources>
