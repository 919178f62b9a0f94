<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Bloquea sitios web peligrosos y protege tus apps</string>
    <string name="accessibility_service_description">Quillon lee la barra de direcciones de tu navegador para avisarte del phishing y de otros sitios peligrosos, también con TalkBack. Las direcciones se comprueban en este teléfono y se envían a la consulta de amenazas de Quillon, sin la parte que sigue a «?» o «#». Solo se guardan los sitios bloqueados.\n\nQuillon también ve qué apps están en pantalla para bloquear las que elijas. No lee páginas, mensajes ni lo que escribes.</string>
</resources>
