<!-- The logo's bars, inside the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#14532D" android:pathData="M20.5,15h23a4.5,4.5 0,0 1,0 9h-23a4.5,4.5 0,0 1,0 -9z" />
        <path android:fillColor="#15803D" android:pathData="M20.5,28h13a4.5,4.5 0,0 1,0 9h-13a4.5,4.5 0,0 1,0 -9z" />
        <path android:fillColor="#22C55E" android:pathData="M20.5,41h1a4.5,4.5 0,0 1,0 9h-1a4.5,4.5 0,0 1,0 -9z" />
    </group>
</vector>
