<resources>
    <string name="app_name">Card Shop Point</string>
</resources>
