<!-- `background` and `accentText` in src/theme/theme.ts. -->
<resources>
    <color name="screen_background">#111013</color>
    <color name="accent">#E6B45C</color>
</resources>
