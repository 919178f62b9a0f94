<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Blockiert gefährliche Websites und sperrt deine Apps</string>
    <string name="accessibility_service_description">Quillon liest die Adressleiste deines Browsers, um dich vor Phishing und anderen gefährlichen Websites zu warnen, auch über TalkBack. Adressen werden auf diesem Handy geprüft und ohne den Teil nach „?“ oder „#“ an die Bedrohungsabfrage von Quillon gesendet. Nur blockierte Websites werden gespeichert.\n\nQuillon sieht außerdem, welche Apps auf dem Bildschirm sind, um die von dir gewählten zu sperren. Seiten, Nachrichten und deine Eingaben liest Quillon nicht.</string>
</resources>
