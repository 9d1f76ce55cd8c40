<resources>
    <!-- Android draws the launch screen in windowBackground. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/page_is_light</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
