<resources>
    <string name="app_name">Hayatori</string>
</resources>
