<?xml version="1.0" encoding="utf-8"?>
<!-- The Logo component of the JavaScript launch screen, on Android 12's 288 dp splash icon canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M130,114h28a16,16 0 0 1 16,16v28a16,16 0 0 1 -16,16h-28a16,16 0 0 1 -16,-16v-28a16,16 0 0 1 16,-16z" />
    <group
        android:scaleX="1.583"
        android:scaleY="1.583"
        android:translateX="125"
        android:translateY="125">
        <path
            android:fillColor="@color/launch_background"
            android:fillType="evenOdd"
            android:pathData="M12,2.02Q13.88,2.02 15.49,2.95Q17.11,3.89 18.05,5.51Q18.98,7.12 18.98,9Q18.98,11.34 17.2,14.72Q15.89,17.11 13.83,19.78Q12.8,21.14 12,21.98L10.92,20.72Q9.61,19.08 8.48,17.48Q6.98,15.19 6.09,13.27Q5.02,10.83 5.02,8.98Q5.02,7.12 5.95,5.51Q6.89,3.89 8.51,2.95Q10.12,2.02 12,2.02ZM10.45,14.02L17.02,7.41L15.61,6L10.45,11.2L8.39,9.09L6.98,10.5Z" />
    </group>
</vector>
