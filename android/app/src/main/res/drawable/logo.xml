<!-- Matches src/components/ui/Logo.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path android:fillColor="#FFFFFF" android:pathData="M18,0h28a18,18 0,0 1,18 18v28a18,18 0,0 1,-18 18h-28a18,18 0,0 1,-18 -18v-28a18,18 0,0 1,18 -18z" />
    <path android:fillColor="#14532D" android:pathData="M20.5,15h23a4.5,4.5 0,0 1,0 9h-23a4.5,4.5 0,0 1,0 -9z" />
    <path android:fillColor="#15803D" android:pathData="M20.5,28h13a4.5,4.5 0,0 1,0 9h-13a4.5,4.5 0,0 1,0 -9z" />
    <path android:fillColor="#22C55E" android:pathData="M20.5,41h1a4.5,4.5 0,0 1,0 9h-1a4.5,4.5 0,0 1,0 -9z" />
</vector>
