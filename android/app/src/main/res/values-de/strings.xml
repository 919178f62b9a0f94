<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="protection_channel_name">Schutz im Hintergrund</string>
    <string name="protection_notification_title">Quillon läuft im Hintergrund</string>
</resources>
