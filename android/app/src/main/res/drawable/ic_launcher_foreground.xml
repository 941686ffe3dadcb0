<!-- The leaf stays inside the 66 dp circle that no launcher's mask cuts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="240"
    android:viewportHeight="240">
    <group android:translateX="48" android:translateY="48">
        <path android:fillColor="#FFFFFF" android:pathData="@string/leaf_path" />
    </group>
</vector>
