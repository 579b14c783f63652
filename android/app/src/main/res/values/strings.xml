<resources>
    <string name="app_name" translatable="false">Teichaku</string>
</resources>
