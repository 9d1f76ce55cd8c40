<resources>
    <color name="page">#F5F7FB</color>
    <color name="accent">#2563EB</color>
    <color name="icon_background">#050816</color>
    <bool name="page_is_light">true</bool>
</resources>
