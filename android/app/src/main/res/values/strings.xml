<resources>
    <string name="app_name">Dueleaf</string>
</resources>
