<resources>
    <string name="app_name">Shirafu</string>
</resources>
