<resources>
    <!-- The values of src/theme.js. -->
    <color name="background">#FFFFFF</color>
    <color name="primary">#00726C</color>
</resources>
