<resources>
    <color name="bootsplash_background">#FFE9D4</color>
    <color name="ic_launcher_background">#FFE9D4</color>
    <color name="brand">#F08A24</color>
    <color name="page">#FFFFFF</color>
</resources>
