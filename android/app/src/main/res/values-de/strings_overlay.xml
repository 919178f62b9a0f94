<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="cover_message">Diese App ist gesperrt. Öffne sie zum Entsperren im Vollbild und ohne Fixierung.</string>
    <string name="cover_full_screen">Im Vollbild öffnen</string>
    <string name="cover_home">Zum Startbildschirm</string>
</resources>
