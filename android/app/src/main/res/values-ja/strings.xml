<resources>
    <string name="app_name">よはしら</string>
</resources>
