<!-- From Android 12 the system draws this at 288 dp, which leaves the logo its 96 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="33.33%" />
