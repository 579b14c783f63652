<resources>
    <color name="accent">#1A2151</color>
    <color name="window_background">#F8F9FC</color>
    <color name="bootsplash_background">#0d112b</color>
</resources>
