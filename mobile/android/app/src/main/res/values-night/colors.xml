<?xml version="1.0" encoding="utf-8"?>
<!-- These match the dark colors in src/styles/theme.ts. -->
<resources>
    <color name="accent">#40E0D0</color>
    <color name="background">#101214</color>
</resources>
