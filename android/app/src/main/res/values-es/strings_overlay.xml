<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="cover_message">Esta app está bloqueada. Para desbloquearla, ábrela en pantalla completa y sin fijar.</string>
    <string name="cover_full_screen">Abrir en pantalla completa</string>
    <string name="cover_home">Ir a la pantalla de inicio</string>
</resources>
