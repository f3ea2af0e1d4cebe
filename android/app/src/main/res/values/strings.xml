<resources>
    <string name="app_name">Firmhand</string>
</resources>
