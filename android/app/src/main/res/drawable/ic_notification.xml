<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group android:translateX="29" android:translateY="29">
        <path android:fillColor="#FFFFFF" android:pathData="M0 -17C-5 -17 -8 -22 -15 -22C-22 -22 -25 -16 -25 -9C-25 -1 -21 3 -19 11C-18 18 -16 25 -12 25C-6 25 -8 8 0 8C8 8 6 25 12 25C16 25 18 18 19 11C21 3 25 -1 25 -9C25 -16 22 -22 15 -22C8 -22 5 -17 0 -17Z" />
    </group>
</vector>
