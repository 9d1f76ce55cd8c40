<resources>
    <string name="app_name">CardShopPoint</string>
</resources>
