<!-- Values of src/shared/theme/palettes.ts. -->
<resources>
    <color name="brand">#00BFFF</color>
    <color name="launch_background">#08111D</color>
    <color name="accent">#00618F</color>
</resources>
