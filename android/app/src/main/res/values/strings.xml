<resources>
    <string name="app_name">Nightlanes</string>
    <string name="privacy_title">Nightlanes and your privacy</string>
</resources>
