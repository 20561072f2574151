<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_accent">#8AB4FF</color>
    <color name="app_background">#0B1320</color>
</resources>
