<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- For Metro. The app makes no network request of its own. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
