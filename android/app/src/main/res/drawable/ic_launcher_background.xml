<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#14532D" android:endColor="#15803D" />
</shape>
