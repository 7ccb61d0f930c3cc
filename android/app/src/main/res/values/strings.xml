<resources>
    <string name="app_name">Nightlanes</string>
</resources>
