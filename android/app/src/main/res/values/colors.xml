<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_accent">#1D5BDB</color>
    <color name="app_background">#F5F6FA</color>
</resources>
