<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand_navy">#172554</color>
    <color name="brand_blue">#1D4ED8</color>
</resources>
