<resources>
    <color name="accent">#94C23C</color>
    <color name="window_background">#080C1C</color>
</resources>
