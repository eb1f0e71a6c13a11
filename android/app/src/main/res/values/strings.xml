<resources>
    <string name="app_name">Runsheet</string>
</resources>
