<?xml version="1.0" encoding="utf-8"?>
<!-- These match the light colors in src/styles/theme.ts. -->
<resources>
    <color name="primary">#40E0D0</color>
    <color name="accent">#007E7E</color>
    <color name="background">#FFFFFF</color>
</resources>
