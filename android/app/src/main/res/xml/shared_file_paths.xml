<?xml version="1.0" encoding="utf-8"?>
<!-- Shared storage only: no path here covers the app's private directories. -->
<paths>
    <external-path name="primary" path="." />
    <!-- No other element covers the root of an SD card. -->
    <root-path name="volumes" path="storage/" />
</paths>
