<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Blocks dangerous websites and locks your apps</string>
    <string name="accessibility_service_description">Quillon reads the address bar of your browser to warn you about phishing and other dangerous sites, also through TalkBack. Addresses are checked on this phone and sent to Quillon’s threat lookup, without the part after “?” or “#”. Only blocked sites are saved.\n\nQuillon also sees which apps are on the screen, so that it can lock the ones you chose. It doesn’t read pages, messages or what you type.</string>
</resources>
