<resources>
    <string name="app_name">Yohashira</string>
</resources>
