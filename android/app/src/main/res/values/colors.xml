<!-- `background` and `accentText` in src/theme/theme.ts. -->
<resources>
    <color name="screen_background">#F7F4EE</color>
    <color name="accent">#875A0C</color>
</resources>
