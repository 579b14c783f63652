<resources>
    <string name="app_name">Teichaku</string>
</resources>
