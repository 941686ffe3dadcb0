<resources>
    <string name="app_name">Dueleaf</string>

    <!-- The leaf of src/assets/mark.svg, in a square of 144. -->
    <string name="leaf_path" translatable="false">M110 30C115 74 100 106 68 106C61 106 54 104 49 101C45 105 42 109 39 113A4 4 0 0 1 32 109C44 90 64 72 88 56C69 64 53 75 40 90C37 85 36 80 36 74C36 38 80 43 110 30Z</string>
</resources>
