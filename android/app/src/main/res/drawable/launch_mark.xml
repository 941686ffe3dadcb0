<!-- Android 12 draws a splash icon at 288 dp. The margin leaves the mark at 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="576"
    android:viewportHeight="576">
    <group android:translateX="216" android:translateY="216">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32 0H112A32 32 0 0 1 144 32V112A32 32 0 0 1 112 144H32A32 32 0 0 1 0 112V32A32 32 0 0 1 32 0Z" />
        <path android:fillColor="#15803D" android:pathData="@string/leaf_path" />
    </group>
</vector>
