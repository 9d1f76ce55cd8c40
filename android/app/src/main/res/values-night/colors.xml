<resources>
    <color name="page">#050816</color>
    <color name="accent">#60A5FA</color>
    <bool name="page_is_light">false</bool>
</resources>
