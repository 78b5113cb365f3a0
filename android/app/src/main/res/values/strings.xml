<resources>
    <string name="app_name">Spritzfolk</string>
</resources>
